// A browser's TextDecoder knows every encoding.
export {};
