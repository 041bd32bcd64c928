import { existsSync, readFileSync } from 'node:fs';

export const KINDS = ['admit', 'attention', 'duplicate', 'reject', 'exit', 'ask'];

const inProject = (path) => new URL(`../../${path}`, import.meta.url);

export const exists = (path) => existsSync(inProject(path));
export const readBytes = (path) => readFileSync(inProject(path));
export const readText = (path) => readFileSync(inProject(path), 'utf8');
export const readJson = (path) => JSON.parse(readText(path));
