import { createPickedFile } from '../../../test/fakes/fakeFileTransfer';
import { createSampleBackup } from '../../../test/sampleBackup';
import { MAX_BACKUP_SIZE_BYTES } from '../../domain/backup';
import { readBackup } from './readBackup';

const { format, version, ...expectedBackup } = createSampleBackup();
const sampleText = JSON.stringify(createSampleBackup());

function readContent(content: string | Uint8Array, name = 'clearing-backup-20270109.json') {
  return readBackup(createPickedFile(name, content));
}

function readWithChanges(changes: object) {
  return readContent(JSON.stringify({ ...createSampleBackup(), ...changes }));
}

/** Reads the sample after applying `changes` to the last record of the collection `name`. */
function readWithRecordChanges(name: string, changes: object) {
  const records = createSampleBackup()[name];
  Object.assign(records.at(-1), changes);
  return readWithChanges({ [name]: records });
}

describe('a file that was saved again', () => {
  test.each([
    ['a byte order mark', `\ufeff${sampleText}`],
    ['CRLF', JSON.stringify(createSampleBackup(), null, 2).replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(createSampleBackup(), null, '\t')],
    ['escaped characters', sampleText.replaceAll('é', '\\u00e9')],
    ['no null members', JSON.stringify(createSampleBackup(), (_, value) => value ?? undefined)],
    ['no milliseconds', sampleText.replaceAll('.000Z', 'Z')],
    ['a space before each time', sampleText.replace(/(?<=\d)T/g, ' ')],
    ['UTC offsets', sampleText.replaceAll('T16:00:00.000Z', 'T08:00:00-08:00')],
    ['an unknown member', JSON.stringify({ ...createSampleBackup(), comment: 'mine' })],
  ])('reads the same with %s', async (_, text) => {
    expect(await readContent(text)).toEqual(expectedBackup);
  });

  test('reads the same under another name', async () => {
    expect(await readContent(sampleText, 'download.csv')).toEqual(expectedBackup);
  });

  test.each(['latin1', 'utf16le'] as const)('is refused in %s, not misread', async (encoding) => {
    const bytes = new Uint8Array(Buffer.from(sampleText, encoding));

    await expect(readContent(bytes)).rejects.toThrow('isn’t saved as UTF-8');
  });
});

describe('a file that is not a complete backup', () => {
  test('is reported as truncated at every length', async () => {
    const bytes = new TextEncoder().encode(sampleText);

    for (let length = 1; length < bytes.length; length += 1) {
      await expect(readContent(bytes.slice(0, length))).rejects.toThrow('cut short');
    }
  });

  test.each([
    ['an empty file', 'backup.json', '', 'is empty'],
    ['another app’s JSON', 'moods.json', '{"version":1,"entries":[]}', 'isn’t a Clearing backup'],
    ['a JSON array', 'moods.json', '[{"mood":3}]', 'isn’t a Clearing backup'],
    ['JSON null', 'moods.json', 'null', 'isn’t a Clearing backup'],
    ['a photo', 'photo.jpg', new Uint8Array([0xff, 0xd8, 0xff]), 'isn’t a Clearing backup'],
    ['another app’s CSV', 'moods.CSV', 'day;mood\n1;3', 'is a spreadsheet'],
    ['a Windows-1252 CSV', 'moods.csv', new Uint8Array([0xe9, 0x2c]), 'is a spreadsheet'],
    [
      'a renamed export',
      'backup.json',
      '\ufeffdate,time,mood,triggers,energy,sleep_hours,steps,place,latitude,longitude,note\r\n',
      'is a spreadsheet',
    ],
  ])('is rejected with its own message: %s', async (_, name, content, expectedMessage) => {
    await expect(readContent(content, name)).rejects.toThrow(expectedMessage);
  });

  test('is reported as newer before its records are checked', async () => {
    await expect(readContent(JSON.stringify({ format, version: version + 1 }))).rejects.toThrow(
      'newer version of Clearing',
    );
  });
});

describe('the size limit', () => {
  test('refuses a file over 100 MB without reading it', async () => {
    const readBytes = jest.fn();
    const file = { name: 'video.mov', sizeBytes: MAX_BACKUP_SIZE_BYTES + 1, readBytes };

    await expect(readBackup(file)).rejects.toThrow('over 100 MB');
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('accepts a file of exactly 100 MB', async () => {
    const file = { ...createPickedFile('b.json', sampleText), sizeBytes: MAX_BACKUP_SIZE_BYTES };

    expect(await readBackup(file)).toEqual(expectedBackup);
  });
});

describe('a damaged backup', () => {
  test.each([
    [{ version: undefined }, 'Its “version” must be 1.'],
    [{ tasks: undefined }, 'Its “tasks” is missing.'],
    [{ tasks: {} }, 'Its “tasks” must be a list.'],
    [{ tasks: [null] }, 'In self-care task 1, the details are missing.'],
  ])('is refused with the member named: %j', async (changes, expectedMessage) => {
    await expect(readWithChanges(changes)).rejects.toThrow(expectedMessage);
  });

  test.each([
    ['checkIns', { mood: 6 }, 'In check-in 2, “mood” must be one of 1, 2, 3, 4, 5.'],
    ['checkIns', { mood: undefined }, 'In check-in 2, “mood” is missing.'],
    ['checkIns', { id: 'check-in-1' }, 'In check-in 2, “id” repeats an earlier one.'],
    ['checkIns', { triggerIds: ['unknown'] }, 'one of the triggers isn’t in the file'],
    ['checkIns', { createdAt: '2027-02-29T08:00:00.000Z' }, '“createdAt” must be a real date'],
    ['checkIns', { createdAt: '2027-01-09T08:00:00' }, '“createdAt” must be a real date'],
    ['checkIns', { timeZoneOffsetMinutes: 841 }, 'from -720 to 840'],
    ['checkIns', { sleepHours: 7.25 }, 'in steps of 0.5'],
    ['checkIns', { steps: -1 }, '“steps” must be a number'],
    ['checkIns', { steps: '4200' }, '“steps” must be a number'],
    ['checkIns', { latitude: 45 }, 'must both be set, or neither'],
    ['checkIns', { note: 'a'.repeat(1001) }, '“note” must be text of 0 to 1000 characters'],
    ['checkIns', { note: 'a\0b' }, '“note” contains a character that can’t be stored'],
    ['checkIns', { note: 'a\ud83c' }, '“note” contains a character that can’t be stored'],
    ['checkIns', { note: '\udf3fa' }, '“note” contains a character that can’t be stored'],
    ['triggers', { name: '  ' }, 'In trigger 2, “name” is blank.'],
    ['tasks', { title: '' }, 'In self-care task 2, “title” must be text of 1 to 80'],
    ['taskCompletions', { date: '2027-04-31' }, 'In checklist tick 1, “date” must be a real date'],
    ['taskCompletions', { taskId: 'unknown' }, 'In checklist tick 1, the task isn’t in the file.'],
    ['reminders', { taskId: 'unknown' }, 'In reminder 2, the task isn’t in the file.'],
    ['reminders', { taskId: null }, '“taskId” must be set for a task’s reminder'],
    ['reminders', { time: '24:00' }, '“time” must be a time'],
    ['reminders', { weekdays: [] }, '“weekdays” must name at least one day'],
    ['resources', { type: 'web', value: 'ftp://example.org' }, 'In resource 1, “value” isn’t'],
  ])('is refused with the record named: case %#, %s', async (name, changes, expectedMessage) => {
    await expect(readWithRecordChanges(name, changes)).rejects.toThrow(expectedMessage);
  });
});

test.each([
  ['a note of 1,000 emoji', { note: '🌿'.repeat(1000) }],
  ['a leap day', { createdAt: '2024-02-29T08:00:00.000Z' }],
])('accepts %s', async (_, changes) => {
  const backup = await readWithRecordChanges('checkIns', changes);

  expect(backup.checkIns[1]).toMatchObject(changes);
});
