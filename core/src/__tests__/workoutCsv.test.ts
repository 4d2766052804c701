import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { WorkoutCsvError } from '../csv/issues';
import { toLocalTime } from '../history/calendar';
import { getDurationSec } from '../history/totals';
import { readWorkoutCsv } from '../workoutCsv';

const HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';

function readFixture(name) {
  return readFileSync(
    new URL(`../../../test/fixtures/workouts/${name}.csv`, import.meta.url),
    'utf8',
  );
}

function buildRow(overrides = {}) {
  const cells = {
    date: '2026-03-02 18:05:00',
    title: 'Pull',
    duration: '42m',
    exercise: 'Pull Up',
    order: '1',
    weight: '0',
    reps: '8',
    distance: '0',
    seconds: '0',
    notes: '',
    workoutNotes: '',
    rpe: '',
    ...overrides,
  };
  return Object.values(cells)
    .map(cell => `"${cell}"`)
    .join(',');
}

function readRows(rows, options) {
  return readWorkoutCsv([HEADER, ...rows.map(buildRow)].join('\n'), options);
}

function getLocalStart(workout) {
  return toLocalTime(workout.startedAt, workout.utcOffsetMin);
}

describe('dialects', () => {
  test('Strong with commas', () => {
    const { workouts } = readWorkoutCsv(readFixture('strong-comma'), { unit: 'kg' });

    expect(workouts.map(getLocalStart)).toEqual(['2026-03-02T18:05:10', '2026-03-04T07:30:00']);
    expect(workouts.map(workout => workout.sets)).toMatchObject([
      [{ reps: 9 }, { reps: 5, loadKg: 10 }, { exerciseName: 'Plank', holdSec: 60 }],
      [{ exerciseName: 'Chest Dip', reps: 8, loadKg: 12.5 }],
    ]);
  });

  test('Strong in French, where assistance becomes a negative load', () => {
    const [workout] = readWorkoutCsv(readFixture('strong-french')).workouts;

    expect(workout.sets).toMatchObject([{ loadKg: -20 }, { loadKg: -25 }, { holdSec: 45 }]);
  });

  test('Strong without a duration', () => {
    const [workout] = readWorkoutCsv(readFixture('strong-no-duration')).workouts;

    expect(workout).toMatchObject({
      title: 'Турник',
      endedAt: workout.startedAt,
      sets: [{ reps: 7 }, { reps: 25 }],
    });
  });

  test('Strong with semicolons, whose run is listed as skipped', () => {
    expect(readWorkoutCsv(readFixture('strong-semicolon'), { unit: 'lb' })).toMatchObject({
      workouts: [{ sets: [{ reps: 15 }, { reps: 10, loadKg: 7.5 }] }],
      skippedRows: [{ line: 4, reason: 'distanceOnly', value: 'Running' }],
    });
  });

  test('Hevy in pounds', () => {
    const { workouts } = readWorkoutCsv(readFixture('hevy-lbs'), { unit: 'kg' });

    expect(workouts.map(getDurationSec)).toEqual([3300, 2700]);
    expect(workouts[0].sets).toMatchObject([{ reps: 12 }, { loadKg: 20.4117 }, { holdSec: 50 }]);
  });

  test.each([
    ['kg', 10],
    ['lb', 4.5359],
  ])('early Strong, whose weight column is named %s', (unit, loadKg) => {
    const text = `Date,Workout Name,Exercise Name,Set Order,${unit},Reps\n2016-03-02,A,Dip,0,10,5`;

    expect(readWorkoutCsv(text).workouts[0].sets).toMatchObject([{ reps: 5, loadKg }]);
  });

  test('Strong in German on Android, whose duration is the last column', () => {
    const text = 'Datum;Name der Übung;Wiederh.;Workout-Dauer\n2026-03-02;Dip;5;1h';

    expect(readWorkoutCsv(text).workouts.map(getDurationSec)).toEqual([3600]);
  });

  test.each([
    ['a spreadsheet date', 'a,b,c,d,e,f,g,h,i,j,k,RPE', '25/03/2026 18:05,A,1h,Dip,1,10,5,0,0,,,'],
    ['no notes', 'a,b,c,d,e,f,g,h,i,RPE', '2026-03-25,A,1h,Dip,1,10,5,0,0,'],
    ['lowercase headers', 'a,b,c,d,e,f,g,h,i,rpe', '2026-03-25,A,1h,Dip,1,10,5,0,0,'],
    ['no duration', 'a,b,c,d,e,f,g,h,i,j,RPE', '2026-03-25,A,Dip,1,10,5,0,0,,,'],
    ['unit columns', 'a,b,c,d,e,f,g,RPE,h,i,j,k,l,m', '2026-03-25,A,Dip,1,10,kg,5,,,,,,,1h'],
    ['workout numbers', 'a,b,c,d,e,f,g,h,RPE,i,j,k,l', '1,2026-03-25,A,3600,Dip,1,10,5,,,,,'],
  ])('Strong in an unlisted language, with %s', (_name, header, row) => {
    expect(readWorkoutCsv(`${header}\n${row}`).workouts[0].sets).toMatchObject([
      { exerciseName: 'Dip', reps: 5, loadKg: 10 },
    ]);
  });

  test('Strong in an unlisted language is refused when a deleted column shifts the others', () => {
    const text = 'a,b,c,d,e,f,g,h,i,j,RPE\n2026-03-25,A,1h,Dip,1,10,5,0,0,,';

    expect(() => readWorkoutCsv(text)).toThrow('line 1: reason=unknownFormat');
  });

  test('Strong with a unit in each row', () => {
    const text =
      'Date;Exercise Name;Weight;Weight Unit;Reps\n2026-03-02;Dip;10;lbs;5\n2026-03-02;Dip;10;kg;5';

    expect(readWorkoutCsv(text).workouts[0].sets).toMatchObject([
      { loadKg: 4.5359 },
      { loadKg: 10 },
    ]);
  });

  test.each([
    ['strong-comma', true],
    ['strong-no-duration', false],
    ['strong-semicolon', false],
    ['hevy-lbs', false],
  ])('needsUnit of %s is %s', (name, expected) => {
    expect(readWorkoutCsv(readFixture(name)).needsUnit).toBe(expected);
  });
});

test.each([
  ['CRLF and a byte order mark', text => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
  ['title rows', text => `sep=,\nMy "log, 2026\n\n${text}`],
  ['blank rows', text => text.replaceAll('\n', '\n,,,\n\n')],
  ['a repeated header', text => `${text}${HEADER}\n`],
  ['an added first column', text => text.replace(/^(?=.)/gm, 'Mood,')],
  ['a delimiter after each data row', text => text.replace(/^2026.*/gm, '$&,')],
  ['tabs', text => text.replace(/,(?! )/g, '\t')],
  ['semicolons and decimal commas', text => text.replaceAll(',', ';').replaceAll('.', ',')],
  [
    'a title typed in another case',
    text => text.replace('"Pull",1h 5m,"Plank"', 'PULL,1h 5m,Plank'),
  ],
  ['a NUL character', text => text.replace('Plank', 'Plank\0')],
  [
    'German headers',
    text =>
      text.replace(
        HEADER,
        'Datum,Workout-Name,Dauer,Name der Übung,Reihenfolge festlegen,Gewicht,Wiederh.,Entfernung,Sekunden,Notizen,Workout-Notizen,RPE',
      ),
  ],
  [
    'headers in an unlisted language',
    text =>
      text.replace(
        HEADER,
        '日付,ワークアウト名,時間,種目名,セット順,重量,回数,距離,秒,メモ,備考,RPE',
      ),
  ],
])('a file with %s reads as the clean file', (_name, transform) => {
  const text = readFixture('strong-comma');

  expect(readWorkoutCsv(transform(text))).toEqual(readWorkoutCsv(text));
});

describe('cells', () => {
  test('imports a row with reps 20.0, duration 29m and a blank last cell', () => {
    const [workout] = readWorkoutCsv(
      `${HEADER}\n2026-03-02 18:05:00,A,29m,Dip,1,0,20.0,0,0,,,`,
    ).workouts;

    expect([workout.sets[0].reps, getDurationSec(workout)]).toEqual([20, 29 * 60]);
  });

  test.each([
    ['12,5', 12.5],
    ['12.500', 12.5],
    ['−20', -20],
    ['１０', 10],
    ['10 lbs', 4.5359],
  ])('reads weight %s as %d kg', (weight, expected) => {
    expect(readRows([{ weight }]).workouts[0].sets[0].loadKg).toBe(expected);
  });

  test.each(['1h 5m', '1 h 05', '65min', '1:05:00', '3900', '3,900', '1 Std. 5 Min.', '1時間5分'])(
    'reads duration %s',
    duration => {
      expect(getDurationSec(readRows([{ duration }]).workouts[0])).toBe(3900);
    },
  );

  test.each(['Rest Timer', 'Ruhezeit'])('a %s row is the rest of the previous set', order => {
    const { workouts } = readRows([{}, { order, reps: '0', seconds: '120' }]);

    expect(workouts[0].sets).toMatchObject([{ reps: 8, restSec: 120 }]);
  });

  test('an unassisted exercise keeps a positive load', () => {
    const { workouts } = readRows([{ exercise: 'Unassisted Dip', weight: '10' }]);

    expect(workouts[0].sets[0].loadKg).toBe(10);
  });
});

describe('dates', () => {
  test.each([
    '2026-06-14T18:40',
    '2026/6/14 18:40:00',
    '14/06/2026 18:40',
    '6/14/26 6:40 PM',
    '14.06.2026, 18:40',
    '14-Jun-26 18:40',
    'Sunday, June 14th, 2026 at 6:40\u202fp.m.',
    '14 juin 2026 à 18h40',
    '14 de jun. de 2026, 18:40',
    '14 июня 2026, 18:40',
    '2026年6月14日 18:40',
    '46187,7777777778',
  ])('reads %s', date => {
    expect(readRows([{ date }]).workouts.map(getLocalStart)).toEqual(['2026-06-14T18:40:00']);
  });

  test('keeps a stated UTC offset', () => {
    expect(readRows([{ date: '2027-02-01 00:30:00-03:30' }]).workouts).toMatchObject([
      { startedAt: '2027-02-01T04:00:00.000Z', utcOffsetMin: -210 },
    ]);
  });

  test('an ambiguous date is an error that names its line', () => {
    expect(() => readRows([{}, { date: '03/04/2026' }])).toThrow(
      'line 3: reason=ambiguousDate value="03/04/2026"',
    );
  });

  test('another date of the file resolves an ambiguous one', () => {
    const [workout] = readRows([{ date: '03/04/2026' }, { date: '03/25/2026' }]).workouts;

    expect(getLocalStart(workout)).toBe('2026-03-04T00:00:00');
  });

  test('the dateOrder option resolves an ambiguous date', () => {
    const [workout] = readRows([{ date: '03/04/2026' }], { dateOrder: 'dayFirst' }).workouts;

    expect(getLocalStart(workout)).toBe('2026-04-03T00:00:00');
  });
});

describe('issues', () => {
  test.each([
    ['invalidDate', { date: '2026-02-30 10:00' }],
    ['invalidNumber', { weight: '#VALUE!' }],
    ['ambiguousNumber', { reps: '0', seconds: '1,200' }],
    ['missingExercise', { exercise: '' }],
    ['missingValue', { reps: '0' }],
    ['outOfRange', { reps: '99999' }],
    ['outOfRange', { weight: '9000' }],
    ['extraCells', { weight: '12","5' }],
  ])('lists a row with %s by its line, counting line breaks in notes', (reason, row) => {
    const { skippedRows } = readRows([{ notes: 'two\nlines' }, row]);

    expect(skippedRows).toMatchObject([{ reason, line: 4 }]);
  });

  test('lists the sets beyond the limit of a workout', () => {
    expect(readRows(Array(501).fill({})).skippedRows).toMatchObject([
      { reason: 'tooManySets', line: 502 },
    ]);
  });

  test('keeps a row with an invalid duration and warns', () => {
    expect(readRows([{ duration: '238h 49m' }])).toMatchObject({
      workouts: [{ sets: [{ reps: 8 }] }],
      warnings: [{ reason: 'invalidDuration', line: 2 }],
    });
  });

  test('warns when no column is recognized as the weight', () => {
    const { warnings } = readWorkoutCsv('Date,Exercise Name,Belt,Reps\n2026-03-02,Dip,10,5');

    expect(warnings).toMatchObject([{ reason: 'missingWeightColumn', line: 1 }]);
  });

  test.each(['weight', 'seconds'])(
    'rejects a million digits in %s without backtracking',
    column => {
      const { skippedRows } = readRows([{ [column]: `${'1'.repeat(1_000_000)}!` }]);

      expect(skippedRows.map(row => row.reason)).toEqual(['invalidNumber']);
    },
  );

  test.each([
    ['line 1: reason=unknownFormat', ''],
    ['line 1: reason=unknownFormat', 'name,price\napple,3'],
    ['line 2: reason=missingRepsColumn', 'Log\nDate,Workout Name,Exercise Name\n'],
    ['line 1: reason=unknownFormat', 'Date,Exercise,Sets,Reps\n2026-03-02,Dip,4,8'],
    ['line 3: reason=invalidQuotes', `${HEADER}\n${buildRow()}\n2026-03-02,"Pull\n`],
  ])('throws %s', (message, text) => {
    expect(() => readWorkoutCsv(text)).toThrow(message);
  });

  test('every row becomes a set or is listed', () => {
    const cell = fc.oneof(fc.stringMatching(/^[^"\r\n]{0,8}$/), fc.nat(3000).map(String));
    const row = fc.record(
      { exercise: cell, weight: cell, reps: cell, seconds: cell, duration: cell },
      { requiredKeys: [] },
    );

    fc.assert(
      fc.property(fc.array(row), rows => {
        const { workouts, skippedRows } = readRows(rows);
        expect(workouts.flatMap(({ sets }) => sets).length + skippedRows.length).toBe(rows.length);
      }),
    );
  });

  test('arbitrary text throws only WorkoutCsvError', () => {
    function findError(text) {
      try {
        readWorkoutCsv(text);
        return null;
      } catch (error) {
        return error;
      }
    }

    fc.assert(
      fc.property(
        fc.constantFrom('', `${HEADER}\n`),
        fc.string({ unit: 'binary' }),
        (prefix, text) => {
          const error = findError(prefix + text);
          return error === null || error instanceof WorkoutCsvError;
        },
      ),
    );
  });
});
