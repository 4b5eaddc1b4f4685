:root {
    color-scheme: light dark;
    font:
        14px/1.4 system-ui,
        sans-serif;
}

body {
    margin: 0;
    background: light-dark(#dfe2e7, #1f2126);
    color: light-dark(#111316, #ecedef);
}

#desk {
    display: flex;
    align-items: flex-start;
    justify-content: center;
    gap: 32px;
    padding: 16px;
}

.phone {
    display: flex;
    flex: none;
    flex-direction: column;
    position: relative;
    width: 390px;
    height: min(800px, 100vh - 32px);
    overflow: clip;
    border-radius: 18px;
    box-shadow: 0 0 0 1px #8884;
}

.phone.rotated {
    width: 800px;
    height: 390px;
}

.phone-cover {
    position: absolute;
    inset: 0;
    display: grid;
    place-content: center;
    padding: 32px;
    background: #000c;
    color: #fff;
    text-align: center;
}

.phone-cover.blank {
    background: #000;
}

.panel {
    width: 280px;
    max-height: calc(100vh - 32px);
    overflow: auto;

    h2 {
        margin: 16px 0 6px;
        font-size: 11px;
        letter-spacing: 0.8px;
        text-transform: uppercase;
    }

    p {
        flex-basis: 100%;
        margin: 0;
    }

    section > div {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        gap: 6px;
    }

    button,
    select,
    textarea,
    input:not([type='checkbox']) {
        padding: 6px 10px;
        border: 1px solid #8886;
        border-radius: 8px;
        background: light-dark(#fff, #141518);
        font: inherit;
    }

    button {
        cursor: pointer;
    }
}

#desk:not([data-started]) .panel {
    opacity: 0.5;
    pointer-events: none;
}

/* In a window of a phone's own size, the window is the phone. */
@media (width < 700px) or (height < 450px) {
    #desk {
        padding: 0;
    }

    .phone,
    .phone.rotated {
        width: 100vw;
        height: 100vh;
        border-radius: 0;
    }

    .panel {
        display: none;
    }
}
