import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;
/** A string must be the control's whole name. */
type Name = string | RegExp;

export const button = (scope: Scope, name: Name) => scope.getByRole('button', { name, exact: true });
export const chip = (scope: Scope, name: Name) => scope.getByRole('radio', { name, exact: true });
export const field = (scope: Scope, name: Name) => scope.getByRole('textbox', { name, exact: true });

/** Screens further down the stack stay in the page, with the same test ids. */
export const shown = (scope: Scope, testId: string) => scope.getByTestId(testId).filter({ visible: true });

export const press = (scope: Scope, name: Name) => button(scope, name).click();
export const pick = (scope: Scope, name: Name) => chip(scope, name).click();
export const fill = (scope: Scope, name: Name, text: string) => field(scope, name).fill(text);
