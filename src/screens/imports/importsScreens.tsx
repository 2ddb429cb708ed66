export const importsScreens = <></>;
