/** React Native's FormData takes a file by its address, where a browser's takes a Blob. */
export const formPart = async (uri: string, name: string, type: string) => ({ uri, name, type }) as unknown as Blob;
