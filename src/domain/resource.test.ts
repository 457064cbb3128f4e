import { getResourceTarget, getResourceValueError } from './resource';

describe('phone numbers', () => {
  test.each([
    ['(202) 555-0142', '2025550142'],
    ['+44 20 7946 0000', '+442079460000'],
    ['202.555.0142', '2025550142'],
    ['(+44) 20 7946 0000', '+442079460000'],
    ['+44 (0)20 7946 0000', '+442079460000'],
    ['0044 (0)20 7946 0000', '00442079460000'],
    ['+39 (0)6 5550 0142', '+390655500142'],
    ['030 / 23125 000', '03023125000'],
    ['024', '024'],
    ['\u202a+1\u00a0202\u2011555\u20130142\u202c', '+12025550142'],
    ['＋１ ２０２ ５５５ ０１４２', '+12025550142'],
  ])('%j dials %s', (value, expectedTarget) => {
    expect(getResourceValueError('phone', value)).toBeNull();
    expect(getResourceTarget('phone', value)).toBe(expectedTarget);
  });

  test.each([
    '202 555 0142 ext. 12',
    '202 555 0142 x12',
    '202 555 0142,12',
    '202 555 0142;12',
    '1-800-555-HELP',
    'HOME to 741741',
    '555-0142/0143',
    '*21*2025550142#',
    '202+555',
    '741741?body=text',
  ])('%j is refused instead of dialling its digits', (value) => {
    expect(getResourceValueError('text', value)).toMatch(/^Type one number, in digits/);
    expect(getResourceTarget('text', value)).toBeNull();
  });

  test.each([
    [' ', 'Type a number first.'],
    ['+12', 'That number is too short.'],
    ['(202) 555-0142 (202) 555-0143', 'That’s too long for one number.'],
  ])('%j has the error %j', (value, expectedError) => {
    expect(getResourceValueError('phone', value)).toBe(expectedError);
  });
});

describe('web addresses', () => {
  test.each([
    ['example.org', 'https://example.org'],
    [' www.example.org/help?a=1#top\n', 'https://www.example.org/help?a=1#top'],
    ['http://example.org', 'http://example.org'],
    ['HTTPS://example.org/Help', 'https://example.org/Help'],
    ['example.org:8443/help', 'https://example.org:8443/help'],
    ['example.org/?next=http://example.com', 'https://example.org/?next=http://example.com'],
    ['münchen.example', 'https://münchen.example'],
  ])('%j opens %s', (value, expectedTarget) => {
    expect(getResourceValueError('web', value)).toBeNull();
    expect(getResourceTarget('web', value)).toBe(expectedTarget);
  });

  test.each([
    'javascript:alert(1)',
    ' JavaScript://example.org/%0Aalert(1)',
    'java\u200bscript:alert(1)',
    'file:///notes.txt',
    'ftp://example.org',
    'mailto:someone@example.org',
    'tel:2025550142',
    'org.example.app://open',
  ])('%j is refused for its scheme', (value) => {
    expect(getResourceValueError('web', value)).toBe(
      'Only http and https addresses can be opened.',
    );
    expect(getResourceTarget('web', value)).toBeNull();
  });

  test.each([
    'example',
    'https://',
    'example .org',
    'example.org/two words',
    'someone@example.org',
    'https://example.org@example.com',
    '202.555.0142',
  ])('%j is refused as malformed', (value) => {
    expect(getResourceValueError('web', value)).toMatch(/^Type a web address like example.org/);
  });

  test('an address may have 500 characters but not 501', () => {
    const address = 'example.org/'.padEnd(500, 'a');

    expect(getResourceValueError('web', address)).toBeNull();
    expect(getResourceValueError('web', `${address}a`)).toBe('That’s 1 character too long.');
  });
});
