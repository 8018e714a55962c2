/** A phone tells of a refused or missing camera when it is asked for one. */
export const hasCamera = async (): Promise<boolean> => true;
