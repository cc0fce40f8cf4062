export const BoughtBefore = (_props: { productKey: string }) => null;
