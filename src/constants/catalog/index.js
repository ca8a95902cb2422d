import { ADDUCTORS_EXERCISES } from './adductors';
import { BACK_EXERCISES } from './back';
import { BICEPS_EXERCISES } from './biceps';
import { CALVES_EXERCISES } from './calves';
import { CHEST_EXERCISES } from './chest';
import { CORE_EXERCISES } from './core';
import { FOREARMS_EXERCISES } from './forearms';
import { GLUTES_EXERCISES } from './glutes';
import { HAMSTRINGS_EXERCISES } from './hamstrings';
import { LOWER_BACK_EXERCISES } from './lowerBack';
import { QUADS_EXERCISES } from './quads';
import { SHOULDERS_EXERCISES } from './shoulders';
import { TRAPS_EXERCISES } from './traps';
import { TRICEPS_EXERCISES } from './triceps';

const EXERCISES_BY_MUSCLE = {
  chest: CHEST_EXERCISES,
  back: BACK_EXERCISES,
  shoulders: SHOULDERS_EXERCISES,
  traps: TRAPS_EXERCISES,
  biceps: BICEPS_EXERCISES,
  triceps: TRICEPS_EXERCISES,
  forearms: FOREARMS_EXERCISES,
  quads: QUADS_EXERCISES,
  hamstrings: HAMSTRINGS_EXERCISES,
  glutes: GLUTES_EXERCISES,
  adductors: ADDUCTORS_EXERCISES,
  calves: CALVES_EXERCISES,
  core: CORE_EXERCISES,
  lowerBack: LOWER_BACK_EXERCISES,
};

/**
 * The bundled exercises, grouped by muscle:
 * `{ key, names: { en, es }, aliases, primaryMuscle, equipment, loadZones, isAssisted }`.
 * `aliases` are other names of the same exercise, in either language. Muscles and load zones are
 * model-labelled.
 */
export const CATALOG = Object.entries(EXERCISES_BY_MUSCLE).flatMap(([primaryMuscle, entries]) =>
  entries.map((entry) => ({ aliases: [], isAssisted: false, primaryMuscle, ...entry })),
);
