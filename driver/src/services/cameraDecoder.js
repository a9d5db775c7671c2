/** A phone's barcode reader is part of its camera module. */
export const prepareDecoder = async () => undefined;
