// Answers the app's API calls in screen tests. Edits have their real effects, but it checks no role or plan: script a refusal.
import axios, { AxiosError } from 'axios';

import { getAccount, signOut } from '@home-equipment/data/api/auth';
import type { Endpoint } from '@home-equipment/data/api/endpoint';
import {
  downloadFile,
  linkFiles,
  uploadFile,
} from '@home-equipment/data/api/files';
import { PROTOCOL, sync } from '@home-equipment/data/api/sync';
import { today } from '@home-equipment/data/dates';
import { newRecord } from '@home-equipment/data/edits';
import type { Account } from '@home-equipment/data/entities/account';
import { fileDetails } from '@home-equipment/data/entities/document';
import { newId } from '@home-equipment/data/ids';
import { playEdit } from '@home-equipment/data/play-edit';
import { idsIn, type RecordType } from '@home-equipment/data/records';
import { notFound, Refusal } from '@home-equipment/data/refusal';
import { upToDate } from '@home-equipment/data/up-to-date';
import { CATALOG_FACTS } from '@home-equipment/equipment-catalog/record-facts';

import { phone } from '../phone';

export function makeAccount({
  plan = 'pro',
  trialStartedAt = null,
  usage = {},
  ...rest
}: Partial<Account['user']> & { usage?: object } = {}): Account {
  const now = new Date().toISOString();
  const shared = { id: rest.id ?? newId(), name: '', plan, trialStartedAt };
  return {
    user: {
      ...shared,
      email: 'owner@example.com',
      timeZone: 'UTC',
      companyId: null,
      createdAt: now,
      ...rest,
    },
    owners: [
      {
        ...shared,
        usage: { periodStart: null, scans: 0, aiAssets: 0, ...usage },
      },
    ],
    memberships: [],
    serverTime: now,
  };
}

export class FakeServer {
  readonly installationId = newId();
  /** Every request that a handler answered or refused, oldest first. */
  readonly calls = [];
  readonly records = new Map();
  /** By document id. */
  readonly files = new Map<string, Blob>();
  /** Return a Refusal to refuse a pushed edit. */
  refuseEdit: (edit) => Refusal | undefined = () => undefined;
  now = () => new Date();
  epoch = newId();
  pageSize = 5000;
  private log = [];
  private readonly handlers = new Map();

  constructor(public account = makeAccount()) {
    this.on(sync, ({ body }) => this.sync(body));
    this.on(getAccount, () => this.account);
    this.on(signOut, () => ({}));
    this.on(uploadFile, ({ query, body }) =>
      this.addFile(query.documentId, body.get('file')),
    );
    this.on(linkFiles, ({ body }) => ({
      links: Object.fromEntries(
        body.documentIds
          .filter(id => this.files.has(id))
          .map(id => [id, `${downloadFile.path}?signature=${id}`]),
      ),
    }));
    this.on(downloadFile, ({ query }) => this.files.get(query.signature));
  }

  /** The handler gets `{ params, query, body }`, and returns the answer or throws a Refusal. */
  on(endpoint: Endpoint, handler: (request) => unknown) {
    this.handlers.set(`${endpoint.method} ${endpoint.path}`, {
      endpoint,
      handler,
    });
  }

  callsTo({ method, path }: Endpoint) {
    return this.calls.filter(
      ({ endpoint }) => endpoint.method === method && endpoint.path === path,
    );
  }

  /** Makes a record with its defaults. Server fields may be given too. */
  add(type: RecordType, fields) {
    const made = newRecord(
      {
        type,
        recordId: fields.id ?? newId(),
        fields,
        updatedAt: fields.updatedAt ?? this.now().toISOString(),
      },
      this.account.user.id,
    );
    if (type === 'property') made.isPrimary = !this.all('property').length;
    const { typeKey: _, ...record } = made;
    return this.put(
      type,
      upToDate({ type, record: { ...record, ...fields } }, CATALOG_FACTS),
    );
  }

  change(id: string, fields) {
    const { type, record } = this.records.get(id);
    return this.put(type, { ...record, ...fields });
  }

  all(type: RecordType) {
    return [...this.records.values()]
      .filter(one => one.type === type)
      .map(one => one.record);
  }

  addFile(documentId: string, file: Blob) {
    this.files.set(documentId, file);
    const details = fileDetails.parse({
      fileKey: documentId,
      mime: file.type,
      size: file.size,
    });
    if (this.records.has(documentId)) this.change(documentId, details);
    return details;
  }

  backUp() {
    return [...this.log];
  }

  /** Goes back to a backup's records, by default to none. Files are lost. */
  restore(backup = [], epoch = newId()) {
    this.records.clear();
    this.files.clear();
    this.log = [...backup];
    this.epoch = epoch;
    for (const { type, id, record } of backup) {
      if (record)
        this.records.set(id, {
          type,
          record: upToDate({ type, record }, CATALOG_FACTS),
        });
      else this.records.delete(id);
    }
  }

  /** Takes over axios and the phone's downloads. `phone.setOnline(false)` cuts both off. */
  install() {
    axios.defaults.adapter = async config => {
      if (!phone.online) throw new AxiosError('Network Error');
      const body =
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      const { status, data } = await this.answer(
        config.method,
        config.url,
        body,
      );
      const copy = JSON.stringify(data);
      const response = {
        status,
        data: copy,
        headers: {},
        config,
        statusText: '',
      };
      if (status === 200) return response;
      throw new AxiosError('Refused', undefined, config, null, response);
    };
    phone.fetch = async url => {
      const { status, data } = await this.answer('GET', url);
      return new Response(data, { status });
    };
    return this;
  }

  private async answer(method, address, body?) {
    const url = new URL(address);
    try {
      for (const { endpoint, handler } of this.handlers.values()) {
        const pattern = endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)');
        const match = new RegExp(`^${pattern}$`).exec(url.pathname);
        if (!match || endpoint.method !== method.toUpperCase()) continue;
        const query = Object.fromEntries(url.searchParams);
        const request = { params: { ...match.groups }, query, body };
        this.calls.push({ endpoint, ...request });
        return { status: 200, data: await handler(request) };
      }
      throw new Refusal(404, 'unscripted', `Script ${method} ${url.pathname}.`);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { status, reason, message } = error;
      return { status, data: { reason, message } };
    }
  }

  private put(type, record) {
    this.records.set(record.id, { type, record });
    this.log.push({ feed: 'account', type, id: record.id, record });
    return record;
  }

  private readonly store = {
    get: async (_type, id) => this.records.get(id)?.record,
    find: async (type, field, ids) =>
      this.all(type).filter(one =>
        idsIn(one[field]).some(to => ids.includes(to)),
      ),
    hasAny: async type => this.all(type).length > 0,
    put: (type, record) => this.put(type, record),
    drop: ({ type, record: { id } }) => {
      this.records.delete(id);
      this.log.push({ feed: 'account', type, id, record: null });
    },
  };

  private async apply(edit) {
    const { action, recordId: id } = edit;
    if (action !== 'create' && !this.records.has(id)) return notFound();
    const {
      store,
      account: { user },
    } = this;
    const now = this.now();
    const context = {
      store,
      catalog: CATALOG_FACTS,
      author: user,
      owner: user,
      now,
      day: today(now),
    };
    await playEdit(edit, user.id, async () => context, store);
    if (action === 'create' && this.files.has(id))
      this.addFile(id, this.files.get(id));
    return undefined;
  }

  private async sync({ cursor, edits }) {
    const restarted = cursor !== null && cursor.epoch !== this.epoch;
    const refused = [];
    for (const edit of restarted ? [] : edits) {
      const refusal = this.refuseEdit(edit) ?? (await this.apply(edit));
      if (refusal)
        refused.push({ ...refusal, message: refusal.message, editId: edit.id });
    }
    const from = restarted ? 0 : (cursor?.feeds.account ?? 0);
    const changes = this.log.slice(from, from + this.pageSize);
    const to = from + changes.length;
    return {
      protocol: PROTOCOL.current,
      restarted,
      refused,
      changes,
      cursor: { epoch: this.epoch, feeds: { account: to } },
      hasMore: to < this.log.length,
      account: { ...this.account, serverTime: this.now().toISOString() },
    };
  }
}
