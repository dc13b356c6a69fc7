const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = () => scale;

// react-native-web sets text in pixels, which ignore the browser's font size setting.
export const systemScalesText = false;
