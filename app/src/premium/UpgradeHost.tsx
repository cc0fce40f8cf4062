export const UpgradeHost = () => null;
