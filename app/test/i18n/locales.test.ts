import { API_ERRORS } from '@scanner/core/api';
import { FIELD_PROBLEMS } from '@scanner/core/model';
import { describe, expect, it } from 'vitest';
import englishPermissions from '../../locales/en.json';
import vietnamesePermissions from '../../locales/vi.json';
import { en } from '../../src/i18n/locales/en';
import { vi } from '../../src/i18n/locales/vi';

const flatten = (node: unknown, path = ''): [string, string][] =>
  typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node as object).flatMap(([key, child]) => flatten(child, `${path}.${key}`));

const placeholders = (message = '') =>
  [...new Set(message.match(/(?<=\{\{)[\w.]+/g))].filter((name) => name !== 'count').sort();

const english = new Map(flatten({ ...en, permissions: englishPermissions }));
const vietnamese = new Map(flatten({ ...vi, permissions: vietnamesePermissions }));

// The compiler checks that every key used in the code exists in English.
describe('the locale files', () => {
  it('have the same keys in both languages', () => {
    expect([...vietnamese.keys()].sort()).toEqual([...english.keys()].sort());
  });

  it('use the same placeholders in both languages', () => {
    const differing = [...english].filter(
      ([key, message]) => String(placeholders(message)) !== String(placeholders(vietnamese.get(key))),
    );
    expect(differing).toEqual([]);
  });

  it('have no empty message, and no sentence left in English', () => {
    const untranslated = ([key, message]: [string, string]) =>
      message === '' || (message === english.get(key) && /[a-z]+ [a-z]+ [a-z]+/.test(message));
    expect([...vietnamese].filter(untranslated)).toEqual([]);
  });

  it('word every refusal and field problem that the server can give', () => {
    expect(Object.keys(en.common.failure)).toEqual(expect.arrayContaining(Object.keys(API_ERRORS)));
    expect(Object.keys(en.common.problem).sort()).toEqual(Object.keys(FIELD_PROBLEMS).sort());
  });
});
