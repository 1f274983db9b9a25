export interface Browser {
  /** Resolves when the Custom Tab opens. Android does not report its closing: use `AppFocus`. */
  open(url: string): Promise<void>;
}
