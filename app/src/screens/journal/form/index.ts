export * from './DayField';
export * from './purchaseForm';
export * from './QuantityField';
export * from './QuantityStepper';
export * from './ShopField';
