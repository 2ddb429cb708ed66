export const berthsScreens = <></>;
