export function getSessionTitle(session, t) {
  return session.dayName || t('history.session.untitled');
}

/** The word that goes with a session's dot: its light, "Imported" or "No check-in". */
export function describeLight(session, light, t) {
  if (session.source === 'import') return t('history.session.imported');
  return t(`common.light.${light ?? 'none'}`);
}
