export const PurchasesScreen = () => null;
