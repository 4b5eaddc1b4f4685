const modules = new Map();

function recorder(method) {
    return /^on[A-Z]/.test(method) ? jest.fn(() => ({ remove() {} })) : jest.fn(async () => null);
}

/** The far side of one of our native modules. It records each call, and a test can set what a method gives. */
export function nativeSide(name) {
    if (!modules.has(name)) {
        modules.set(name, new Proxy({}, { get: (methods, method) => (methods[method] ??= recorder(String(method))) }));
    }
    return modules.get(name);
}
