import { CATALOG } from '../../constants/catalog';
import { ZONES } from '../../constants/exercise';
import { findCatalogEntry } from './findCatalogEntry';
import { MOVEMENT_RULES } from './movementRules';
import { MUSCLE_RULES } from './muscleRules';
import { parseExerciseName } from './parseExerciseName';
import { POSTURE_RULES } from './postureRules';

function applyRules(rules, text) {
  const rule = rules.find(([pattern]) => pattern.test(text));
  if (!rule) return undefined;
  const [, catalogKey, overrides] = rule;
  return { ...CATALOG.find((entry) => entry.key === catalogKey), ...overrides };
}

function findTemplateByKeywords(text, category) {
  const template =
    applyRules(MOVEMENT_RULES, text) ??
    applyRules(MUSCLE_RULES, text) ??
    applyRules(MUSCLE_RULES, parseExerciseName(category).text);
  if (!template) return undefined;
  const postureZones = POSTURE_RULES.filter(([pattern]) => pattern.test(text)).map(
    ([, zone]) => zone,
  );
  const zones = [...template.loadZones, ...postureZones];
  return { ...template, loadZones: ZONES.filter((zone) => zones.includes(zone)) };
}

function chooseEquipment({ parsedName, template, hasLoad }) {
  if (parsedName.equipment) return parsedName.equipment;
  if (!hasLoad) return 'bodyweight';
  return parsedName.isAssisted ? 'machine' : (template?.equipment ?? 'machine');
}

/**
 * Returns `{ primaryMuscle, loadZones, equipment, isAssisted }`, with a null muscle for an unknown
 * name. `category` is the file's muscle group, and `hasLoad` tells whether a set has a weight.
 */
export function classifyExercise({ name, category = '', hasLoad = true }) {
  const parsedName = parseExerciseName(name);
  const template =
    findCatalogEntry(parsedName) ?? findTemplateByKeywords(parsedName.text, category);
  return {
    primaryMuscle: template?.primaryMuscle ?? null,
    loadZones: [...(template?.loadZones ?? [])],
    equipment: chooseEquipment({ parsedName, template, hasLoad }),
    isAssisted: parsedName.isAssisted,
  };
}
