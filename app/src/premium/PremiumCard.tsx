export const PremiumCard = () => null;
