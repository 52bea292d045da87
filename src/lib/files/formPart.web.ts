import type * as Phone from './formPart';

export const formPart: typeof Phone.formPart = async (uri) => (await fetch(uri)).blob();
