import { parse } from 'papaparse';

import { createReportFile, createTimesheetFile } from '@/services/reports/report-export.service';
import { formatTimesheetCsv } from '@/services/reports/timesheet-csv';
import { ValidationError } from '@/services/validation';
import { buildDependencies } from '@/test/builders/dependencies';
import { buildStoredHabit } from '@/test/builders/habits';
import { buildProject, buildStoredTask, buildTimeLog, buildWorkspace } from '@/test/builders/tasks';

const ROW = {
  date: '2027-01-08',
  workspaceName: 'Acme',
  projectName: 'Website',
  taskKey: 'ACME-1',
  taskTitle: 'Design',
  minutes: 20,
  note: null,
};
const WEEK = { startDate: '2027-01-04', endDate: '2027-01-10' };

const parseCsvRows = (rows) =>
  parse(formatTimesheetCsv(rows), { header: true, skipEmptyLines: true, newline: '\r\n' }).data;

describe('formatTimesheetCsv', () => {
  test('writes a byte order mark, CRLF, quoted fields and no total row', () => {
    expect(formatTimesheetCsv([ROW])).toBe(
      '\uFEFF"date","workspace","project","task_key","task_title","minutes","hours","note"\r\n"2027-01-08","Acme","Website","ACME-1","Design","20","0.33",""\r\n',
    );
  });

  test('sorts rows oldest first', () => {
    expect(parseCsvRows([ROW, { ...ROW, date: '2027-01-05' }]).map(({ date }) => date)).toEqual([
      '2027-01-05',
      '2027-01-08',
    ]);
  });

  test.each(['Say "hi", twice', 'Two\nlines', 'Café 请求 مرحبا', '<b>bold</b>', 'a=b'])(
    'keeps %j as it is',
    (text) => {
      expect(parseCsvRows([{ ...ROW, taskTitle: text, note: text }])).toMatchObject([
        { task_title: text, note: text },
      ]);
    },
  );

  test.each(['=SUM(A1)', '+1', '-1', '@cell', '\tcell', '\rcell', '=1+1\nsecond line'])(
    'prefixes %j with an apostrophe',
    (note) => {
      expect(parseCsvRows([{ ...ROW, note }])[0].note).toBe(`'${note}`);
    },
  );
});

describe('files', () => {
  let dependencies;

  beforeEach(async () => {
    dependencies = await buildDependencies();
  });

  function buildClientWork(workspaceName, text = 'Design') {
    const workspaceId = buildWorkspace(dependencies, { name: workspaceName }).id;
    const projectId = buildProject(dependencies, { workspaceId, name: text }).id;
    buildTimeLog(
      dependencies,
      buildStoredTask(dependencies, { workspaceId, projectId, title: text, status: 'in_progress' }),
      { minutes: 65 },
    );
    return workspaceId;
  }

  async function printReport(workspaceId) {
    const file = await createReportFile(dependencies, {
      unit: 'week',
      date: '2027-01-08',
      today: '2027-01-08',
      workspaceId,
    });
    return new TextDecoder().decode(file.content);
  }

  test.each([
    ['Acme', 'acme'],
    ['Café / ../Zoë', 'cafe-zoe'],
    ['東京', 'acme'],
  ])('the timesheet of "%s" is named with "%s"', (name, expectedSlug) => {
    expect(createTimesheetFile(dependencies, buildClientWork(name), WEEK).baseName).toBe(
      `timesheet-${expectedSlug}-2027-01-04-to-2027-01-10`,
    );
  });

  test('createTimesheetFile rejects a range with no time', () => {
    expect(() => createTimesheetFile(dependencies, null, WEEK)).toThrow(ValidationError);
  });

  test('the PDF escapes workspace, project and task names', async () => {
    const text = '<img src="x">&请求';

    const html = await printReport(buildClientWork(text, text));

    expect(html).toContain('&#60;img src=&#34;x&#34;&#62;&#38;请求');
    expect(html).not.toContain('<img');
  });

  test('the PDF refers to no external resource', async () => {
    expect(await printReport(buildClientWork('Acme'))).not.toMatch(
      /https?:|url\(|src=|href=|@import/,
    );
  });

  test('a workspace’s PDF holds its own total, no habits and nothing of other workspaces', async () => {
    buildTimeLog(
      dependencies,
      buildStoredTask(dependencies, { title: 'Private', status: 'in_progress' }),
    );
    buildStoredHabit(dependencies);

    const html = await printReport(buildClientWork('Acme'));

    expect(html).toContain('<strong>1h 05m</strong>');
    expect(html).not.toMatch(/Private|Personal|Habits/);
  });

  test.each([
    ['GB', 595],
    ['US', 612],
    ['CA', 612],
    [null, 595],
  ])('the page width in region %s is %i points', async (regionCode, width) => {
    dependencies.deviceLocale.getRegionCode = () => regionCode;
    const printToPdf = jest.spyOn(dependencies, 'printToPdf');

    await printReport(null);

    expect(printToPdf).toHaveBeenCalledWith(expect.any(String), expect.objectContaining({ width }));
  });
});
