import { buildReply, buildReport } from '../../../dev/fakes/api/community';
import { buildModerationItem } from '../../../dev/fakes/api/moderation';
import { buildAnswerKey, buildMaterial, buildSolution } from '../../../dev/fakes/fixtures';
import {
  describeItem,
  findNextItem,
  getEditableValues,
  isAwaitingDecision,
} from '../../src/lib/moderation';

describe('describeItem', () => {
  const report = buildReport({ reason: 'Spam' });

  it.each([
    ['CSC 201 · Data Structures', 'Past question · 2023/2024', { material: buildMaterial() }],
    ['CSC 201 · Data Structures', 'Student solution · 2023/2024', { solution: buildSolution() }],
    [
      'CSC 201 · Data Structures',
      'Official key · 2023/2024 · ₦500',
      { material: buildMaterial(), answerKey: buildAnswerKey() },
    ],
    ['CSC 201 · Data Structures', 'Spam', { report, material: buildMaterial() }],
    ['Tunde Bakare', 'Spam', { report, post: buildReply() }],
    ['Unnamed student', 'Spam', { report, user: { displayName: null } }],
    ['CSC 299', 'Robotics', { courseSuggestion: { courseCode: 'CSC 299', title: 'Robotics' } }],
  ])('returns the title %j and the subtitle %j', (title, subtitle, fields) => {
    expect(describeItem(buildModerationItem(fields))).toEqual({ title, subtitle });
  });
});

describe('isAwaitingDecision', () => {
  it.each([
    [false, 'an approved material', {}],
    [true, 'a pending key', { answerKey: buildAnswerKey({ status: 'pending' }) }],
    [true, 'an open report', { report: buildReport() }],
    [false, 'a resolved report', { report: buildReport({ state: 'resolved' }) }],
  ])('is %s for %s', (expected, _, fields) => {
    const item = buildModerationItem({ material: buildMaterial(), ...fields });

    expect(isAwaitingDecision(item)).toBe(expected);
  });
});

describe('findNextItem', () => {
  const items = [1, 2, 3].map((day) => ({ id: day, createdAt: `2027-01-0${day}T09:00:00Z` }));

  it('continues after the current item', () => {
    expect(findNextItem(items, items[1])).toBe(items[2]);
  });

  it('wraps around after the newest item', () => {
    expect(findNextItem(items, items[2])).toBe(items[0]);
  });

  it('never returns the current item', () => {
    expect(findNextItem([items[0]], items[0])).toBeUndefined();
  });
});

describe('getEditableValues', () => {
  it("returns null for a material's solution", () => {
    expect(getEditableValues(buildSolution({ kind: 'solution' }))).toBeNull();
  });

  it("returns the course and session of a request's solution", () => {
    const solution = buildSolution({ kind: 'solution', materialId: null });

    expect(getEditableValues(solution)).toEqual({
      courseCode: 'CSC 201',
      sessionYear: '2023/2024',
    });
  });
});
