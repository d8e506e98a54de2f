// The sign-in belongs to the tab.
export const readSecret = async (name) => sessionStorage.getItem(name);
export const writeSecret = async (name, text) => sessionStorage.setItem(name, text);
export const removeSecret = async (name) => sessionStorage.removeItem(name);
