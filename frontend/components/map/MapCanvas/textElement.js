/** Leaflet takes a string for HTML, so text is always handed over as an element. */
export const textElement = (textContent) => Object.assign(document.createElement('span'), { textContent });
