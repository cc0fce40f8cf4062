export interface Question {
  title: string;
  message: string;
  /** The wording of the button that goes ahead. */
  confirm: string;
  cancel: string;
}
