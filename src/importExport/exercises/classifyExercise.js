import { CATALOG } from '../../constants/catalog';
import { findCatalogEntry } from './findCatalogEntry';
import { MOVEMENT_RULES, MUSCLE_RULES } from './movementRules';
import { parseExerciseName } from './parseExerciseName';

function applyRules(rules, text) {
  const rule = rules.find(([pattern]) => pattern.test(text));
  if (!rule) return undefined;
  const [, catalogKey, overrides] = rule;
  return { ...CATALOG.find((entry) => entry.key === catalogKey), ...overrides };
}

function findTemplate(parsedName, category) {
  return (
    findCatalogEntry(parsedName) ??
    applyRules(MOVEMENT_RULES, parsedName.text) ??
    applyRules(MUSCLE_RULES, parsedName.text) ??
    applyRules(MUSCLE_RULES, parseExerciseName(category).text)
  );
}

function chooseEquipment({ parsedName, template, hasLoad }) {
  if (parsedName.equipment) return parsedName.equipment;
  if (!hasLoad) return 'bodyweight';
  return parsedName.isAssisted ? 'machine' : (template?.equipment ?? 'machine');
}

/**
 * Returns `{ primaryMuscle, loadZones, equipment, isAssisted, needsReview }`. `category` is the
 * file's muscle group, if any, and `hasLoad` tells whether any of its sets has a weight.
 */
export function classifyExercise({ name, category = '', hasLoad = true }) {
  const parsedName = parseExerciseName(name);
  const template = findTemplate(parsedName, category);
  return {
    primaryMuscle: template?.primaryMuscle ?? null,
    loadZones: [...(template?.loadZones ?? [])],
    equipment: chooseEquipment({ parsedName, template, hasLoad }),
    isAssisted: parsedName.isAssisted,
    needsReview: !template,
  };
}
