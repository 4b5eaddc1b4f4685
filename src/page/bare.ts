const { setPrototypeOf } = Object;

/**
 * Cuts an object off from its prototype. Through that, a page could see the object or answer for it: it need only
 * define `toJSON`, or a getter for a property that the object lacks.
 */
export function bare<Shape extends object>(object: Shape): Shape {
    return setPrototypeOf(object, null);
}
