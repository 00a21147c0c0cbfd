import { expect } from '@playwright/test';

import { API_URL } from './addresses';

/** One installation of the app. A reload is a relaunch, and a new `Phone` is a reinstall. */
export class Phone {
  constructor(page, server) {
    this.page = page;
    this.server = server;
  }

  /** A string `name` must match whole; use a regular expression for a row. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Ignores the screens that stay mounted, hidden, under the current one. */
  getText(text) {
    return this.page.getByText(text).and(this.page.locator(':not([aria-hidden="true"] *):visible'));
  }

  async pressControl(name, role) {
    await this.getControl(name, role).click();
  }

  async enterText(label, text) {
    await this.getControl(label, 'textbox').or(this.getControl(label, 'searchbox')).fill(text);
  }

  async selectOption(label, optionName) {
    await this.pressControl(new RegExp(`^${label}(:|$)`));
    await this.pressControl(optionName, 'radio');
  }

  async openTab(label) {
    await this.pressControl(new RegExp(`^${label}`), 'tab');
  }

  /** Starts a fresh install and browses as a guest, ending on Home. */
  async launchAsGuest() {
    await this.page.goto('/');
    await this.pressControl('Start browsing');
    await this.pressControl('Skip for now');
    await this.waitForHome();
  }

  /** Starts a fresh install and signs in, ending on Home. It creates an account if given none. */
  async launchSignedIn(existingAccount) {
    const account = existingAccount ?? (await this.server.createAccount());
    await this.page.goto('/');
    await this.pressControl('Sign in');
    await this.submitSignIn(account.user.email);
    await this.waitForHome();
    return account;
  }

  async waitForHome() {
    await expect(this.page.getByRole('heading', { name: /^Good / })).toBeVisible();
  }

  /** Completes the email and code steps of the open sign-in screen. */
  async submitSignIn(email) {
    await this.enterText('Email address', email);
    await this.pressControl('Send code');
    await expect(this.getControl('6-digit code', 'textbox')).toBeVisible();
    await this.enterText('6-digit code', await this.server.getSignInCode(email));
  }

  /** Completes the open account deletion screen, ending on Welcome. */
  async confirmAccountDeletion() {
    await this.pressControl(/^I understand/, 'checkbox');
    await this.pressControl('Delete my account');
    await expect(this.getControl('Start browsing')).toBeVisible();
  }

  async searchMaterials(text) {
    await this.openTab('Search');
    await this.enterText('Search materials', text);
    await expect(this.getText('Searching…')).toBeHidden();
  }

  async operateDevControls(action) {
    await this.pressControl('Dev controls');
    await action();
    await this.pressControl('Hide');
  }

  /** Airplane mode: the phone reports no connection, also after a relaunch. */
  async setIsOffline(isOffline) {
    await (isOffline ? this.interceptRequests(/./, abortRequest) : this.restoreRequests());
    await this.operateDevControls(() => this.getControl('Offline', 'switch').setChecked(isOffline));
  }

  /** Passes the API requests whose path matches to `handleRoute`. The network state stays online. */
  async interceptRequests(pathPattern, handleRoute) {
    await this.page.route(
      (url) => url.origin === API_URL && pathPattern.test(url.pathname),
      handleRoute,
    );
  }

  async restoreRequests() {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }
}

export function abortRequest(route) {
  return route.abort();
}

export function stallRequest() {}

export function fulfilRequest(route, status, json) {
  return route.fulfill({ status, headers: { 'Access-Control-Allow-Origin': '*' }, json });
}

export function failRequest(route) {
  const error = { code: 'database_unavailable', message: 'the database is unavailable' };
  return fulfilRequest(route, 503, error);
}
