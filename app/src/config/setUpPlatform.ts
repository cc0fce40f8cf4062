/** A phone needs nothing. */
export const setUpPlatform = (): void => {};
