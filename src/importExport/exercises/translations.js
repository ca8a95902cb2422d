import { createReplacer } from './createReplacer';

/**
 * Hevy writes exercise names in the phone's language. These Portuguese, French and German terms,
 * without accents, become the English ones that the catalog and the rules know.
 */
export const translateTerms = createReplacer([
  [/\b(halter(es?)?|kurzhanteln?)\b/g, 'dumbbell'],
  [/\b(barre(?= ez|$)|langhantel)\b/g, 'barbell'],
  [/\b(polia|cabo|poulie|kabel(zug)?)\b/g, 'cable'],
  [/\bmaschine\b/g, 'machine'],
  [/\b(assistid[ao]|assistee?s?|unterstutzt)\b/g, 'assisted'],
  [/^supino\b|\bdeveloppe couche\b|bankdrucken\b/g, 'bench press'],
  [/\bdeveloppe ((?:in|de)cline)\b/g, '$1 bench press'],
  [
    /\b(desenvolvimento|developpe (militaire|epaules?)|schulter(drucken|presse))\b/g,
    'overhead press',
  ],
  [/\b(crucifixo|ecartes?|fliegende)\b/g, 'fly'],
  [/\b(agachamentos?|kniebeugen?)\b/g, 'squat'],
  [/\b(levantamento terra|peso morto|souleve de terre|kreuzheben)\b/g, 'deadlift'],
  [/\b(romeno|roumain|rumanisches)\b/g, 'romanian'],
  [/\b(afundo|avanco|fentes?|ausfallschritte?)\b/g, 'lunge'],
  [/\b(presse a cuisses?|beinpresse)\b/g, 'leg press'],
  [/\b(cadeira extensora|extension (des )?jambes?|beinstreck(er|en))\b/g, 'leg extension'],
  [/\b((cadeira|mesa) flexora|beinbeug(er|en))\b/g, 'leg curl'],
  [/\b(panturrilhas?|mollets?|wadenheben)\b/g, 'calf raise'],
  [/\belevacao pelvica\b/g, 'hip thrust'],
  [/\b(elevacao lateral|elevations? laterales?|seitheben)\b/g, 'lateral raise'],
  [/\b(elevacao frontal|elevations? frontales?|frontheben)\b/g, 'front raise'],
  [/\b(remadas?|tirage horizontal|rudern)\b/g, 'row'],
  [/\b(puxada|tirage (poitrine|vertical)|latzug)\b/g, 'lat pulldown'],
  [/\b(barra fixa|^tractions?|klimmzuge?)\b/g, 'pullup'],
  [/\b(flexao de bracos?|pompes?|liegestutze?)\b/g, 'pushup'],
  [/\brosca\b/g, 'curl'],
  [/\bencolhimento\b/g, 'shrug'],
  [/\b(bi|tri)zeps/g, '$1ceps '],
]);
