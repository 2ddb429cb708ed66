export const boatsScreens = <></>;
