import { describeSets, getSets, previewLines, STRONG_HEADER } from './support/csvFixtures';

const HEVY_HEADER =
  'title,start_time,end_time,description,exercise_title,superset_id,exercise_notes,set_index,set_type,weight_kg,reps';
const FITNOTES_HEADER =
  'Date,Exercise,Category,Weight,Weight Unit,Reps,Distance,Distance Unit,Time';
const FITBOD_HEADER =
  'Date,Exercise,Reps,Weight(kg),Duration(s),Distance(m),Incline,Resistance,isWarmup,Note,multiplier';
const STRONG_IOS_ROW = '2025-05-25 16:28:12,"Push",1h 12m,"Squat",1,60.0,8.0,0,0,"","",';

const getDurationMinutes = ({ startedAt, endedAt }) =>
  endedAt && (Date.parse(endedAt) - Date.parse(startedAt)) / 60_000;

test.each([
  [
    'English',
    'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE',
  ],
  [
    'Spanish',
    'Fecha,Nombre de entrenamiento,Duración,Nombre del ejercicio,Orden de la serie,Peso,Rep.,Distancia,Segundos,Notas,Notas del entrenamiento,RPE',
  ],
  ['German', 'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.'],
  ['French', "Date,Nom de l'entraînement,Durée,Nom de l'exercice,Ordre de la série,Poids,Réps"],
  [
    'an unlisted language',
    'Data,Allenamento,Durata,Esercizio,Ordine,Peso,Rip.,Distanza,Secondi,Note,Note allenamento,RPE',
  ],
])('reads Strong for iOS in %s', (_language, header) => {
  const preview = previewLines([header, STRONG_IOS_ROW], { answers: { unit: 'lb' } });

  expect([preview.source, preview.sessions[0].dayName]).toEqual(['strong', 'Push']);
  expect(getDurationMinutes(preview.sessions[0])).toBe(72);
  expect(describeSets(preview)).toEqual(['60lb×8']);
});

test.each([
  [
    'Strong of 2017',
    'strong',
    'Date,Workout Name,Exercise Name,Set Order,kg,Reps,km,Seconds,Notes',
    '2025-05-25 16:28:12,"A","Squat",0,60.0,8,0.0,0,""',
  ],
  [
    'Strong for Android',
    'strong',
    'Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps',
    '2025-05-25 16:28:12;"A";"Squat";1;60;kg;8',
  ],
  [
    'numbered Strong',
    'strong',
    '"Workout #";"Date";"Workout Name";"Duration (sec)";"Exercise Name";"Set Order";"Weight (kg)";"Reps"',
    '"1";"2025-05-25 16:28:12";"A";"3600";"Squat";"1";"60.0";"8"',
  ],
  [
    'Hevy',
    'hevy',
    HEVY_HEADER,
    '"A","25 May 2025, 16:28","25 May 2025, 17:00","","Squat",,"",0,"normal",60,8',
  ],
  [
    'FitNotes with a unit column',
    'fitNotes',
    FITNOTES_HEADER,
    '2025-05-25,Squat,Legs,60.0,kgs,8,,,',
  ],
  [
    'FitNotes without one',
    'fitNotes',
    'Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time',
    '2025-05-25,Squat,Legs,60.0,8,,,',
  ],
  [
    'Fitbod',
    'fitbod',
    FITBOD_HEADER,
    '2025-05-25 11:00:00 +0000,Squat, 8,60.0,0.0,0.0,0.0,0.0,false,, 1.0',
  ],
  [
    'an English spreadsheet',
    'spreadsheet',
    'Reps,Unit,Weight,Exercise,Date',
    '8,kg,60,Squat,2025-05-25',
  ],
  [
    'a Spanish spreadsheet',
    'spreadsheet',
    'Fecha;Ejercicio;Peso;Repeticiones',
    '25/05/2025;Sentadilla;60 kg;8',
  ],
])('recognizes %s', (_name, source, header, row) => {
  const preview = previewLines([header, row]);

  expect(preview).toMatchObject({ source, sessionDates: ['2025-05-25'] });
  expect(describeSets(preview)).toEqual(['60kg×8']);
});

test.each([
  ['W', 'warmup'],
  ['WARM_UP', 'warmup'],
  ['P', 'warmup'],
  ['D', 'drop'],
  ['dropset', 'drop'],
  ['F', 'working'],
  ['FAILURE', 'working'],
  ['Z', 'working'],
])('reads the set label %s as %s', (label, kind) => {
  const preview = previewLines([STRONG_HEADER, `2025-05-25 16:28:12,A,1h,Squat,${label},60,8`]);

  expect(getSets(preview)[0].kind).toBe(kind);
});

test('reads the warm-up flag of Fitbod', () => {
  const row = '2025-05-25 11:00:00 +0000,Squat, 8,20.0,0.0,0.0,0.0,0.0,true,, 1.0';

  expect(getSets(previewLines([FITBOD_HEADER, row]))[0].kind).toBe('warmup');
});

test.each(['Rest Timer', 'Ruhezeit', 'Temporizador de descanso', 'Note'])(
  'ignores a %s row without calling it skipped',
  (label) => {
    const preview = previewLines([
      STRONG_HEADER,
      '2025-05-25 16:28:12,A,1h,Squat,1,60,8',
      `2025-05-25 16:28:12,A,1h,Squat,${label},0,0`,
    ]);

    expect(preview).toMatchObject({ setCount: 1, ignoredRowCount: 1, skippedRowCount: 0 });
  },
);

test.each([
  ['30s', 0.5],
  ['31min', 31],
  ['1 h 24 min', 84],
  ['1:05:00', 65],
  ['4800', 80],
  ['13h 5m', null],
  ['', null],
])('reads the duration "%s" as %s minutes', (duration, minutes) => {
  const preview = previewLines([STRONG_HEADER, `2025-05-25 16:28:12,A,${duration},Squat,1,60,8`]);

  expect(getDurationMinutes(preview.sessions[0])).toBe(minutes);
});

test('takes the duration of a Hevy workout from its end time', () => {
  const row = 'A,"May 7, 2025, 11:30 AM","May 7, 2025, 12:15 PM",,Squat,,,0,normal,60,8';

  expect(getDurationMinutes(previewLines([HEVY_HEADER, row]).sessions[0])).toBe(45);
});
