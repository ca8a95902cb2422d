/* A desktop browser resolves env(safe-area-inset-*) to 0. These are the insets of an iPhone. */
[style*='env(safe-area-inset-top)'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}

/* A phone with a home button has only the status bar. */
@media (max-height: 667px) {
  [style*='env(safe-area-inset-top)'] {
    padding-top: 20px !important;
    padding-bottom: 0 !important;
  }
}
