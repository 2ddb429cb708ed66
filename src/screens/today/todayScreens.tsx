export const todayScreens = <></>;
