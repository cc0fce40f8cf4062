export interface SharedFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}
