const FEATURES = [
    // Android's web view has none of these.
    'IsolateSandboxedIframes',
    'HttpsUpgrades',
    'HttpsFirstBalancedModeAutoEnable',
    'WebRtcHideLocalIpsWithMdns',
    'Prerender2',
    // These contact Google.
    'Translate',
    'MediaRouter',
    'OptimizationHints',
    'AutofillServerCommunication',
    'NetworkTimeServiceQuerying',
    // These draw a toolbar that nobody sees, and double the cost of each window.
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    'WebUIOmniboxFullPopup',
    'PreloadTopChromeWebUI',
    'InitialWebUI',
    'WebUIReloadButton',
];

export const WITHOUT_BROWSER_FEATURES = `--disable-features=${FEATURES.join()}`;
