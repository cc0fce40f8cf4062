/** The provider's data is share-alike, so it lies in tables of its own that hold nothing of any account. */
export interface ProductTables {
  /** Rows are replaced but never deleted, since scans and purchases rest on them. */
  catalogue_products: {
    barcode: string;
    /** A `CatalogueRecord` as JSON. */
    record: string;
  };
  /** Where to look for alternatives: a row for each kind that a product belongs to, in each country that sells it. */
  catalogue_shelves: {
    kind: string;
    country: string;
    position: number;
    barcode: string;
  };
  /** What some server is asking the provider now, or has just had answered. */
  provider_questions: {
    question: string;
    state: 'asking' | 'answered';
    expires_at: string;
  };
  /** One row, which every writer of products updates first, so that on PostgreSQL too they take turns. */
  catalogue_lock: { taken_at: string };
}
