import type { RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';

import { z } from 'zod';

import { grant } from '@home-equipment/data/api/sharing';
import { REQUEST_TYPES } from '@home-equipment/data/entities/service-request';
import { HOME_MODULES } from '@home-equipment/data/modules';
import type { Purchase, Shop } from '@home-equipment/data/rules/buying';
import { type Feature, FEATURES } from '@home-equipment/data/rules/plans';

import type { Obstacle, Scan } from '@app/features/scanner/types';
import type { PickedFile } from '@app/modules/pickedFile.types';
import type { IconName } from '@app/theme';

/** Ids, choices and numbers go into a screen's address. Text and objects can be private, and stay out. */
export const id = z.string().min(1);
const text = z.string();
const homeModule = z.enum(HOME_MODULES);
const assetTab = z.enum(['blueprint', 'service', 'documents', 'lifecycle']);
/** What the user set out to add: from a module's list, the checklist, or a unit that is being replaced. */
const origin = {
  module: homeModule.optional(),
  typeKey: id.optional(),
  replacesId: id.optional(),
};
const { role } = grant.shape;

export type AssetTab = z.infer<typeof assetTab>;

type Shape = Record<string, z.ZodType>;

export interface Route<Params extends Shape = Shape> {
  /** A page is pushed inside the current tab; a modal covers the tabs. */
  kind: 'tab' | 'page' | 'modal';
  params: Params;
  icon?: IconName;
}

const route =
  (kind: Route['kind']) =>
  <Params extends Shape = Record<never, never>>(
    params = {} as Params,
  ): Route<Params> => ({ kind, params });
const page = route('page');
const modal = route('modal');
const tab = (icon: IconName): Route<Record<never, never>> => ({
  kind: 'tab',
  params: {},
  icon,
});

/** Every screen, with its parameters. A feature's `index.ts` names the component that draws it. */
export const ROUTES = {
  Home: tab('home-variant'),
  Scan: tab('line-scan'),
  Reminders: tab('bell'),
  Assistant: tab('message-text'),
  Settings: tab('cog'),

  Search: page({ assetId: id.optional() }),
  Module: page({ module: homeModule }),
  Places: page({ propertyId: id }),
  Place: page({ propertyId: id, placeId: id }),
  Asset: page({ assetId: id, tab: assetTab.optional() }),
  EditAsset: modal({ assetId: id.optional(), ...origin }),

  EditPurchase: modal({ assetId: id }),
  RetireAsset: modal({ assetId: id }),
  MoveAsset: modal({ assetId: id }),
  PastEquipment: page({ propertyId: id }),

  Scanner: page(origin),
  ReviewScan: modal({
    propertyId: id,
    photoId: id.optional(),
    ...origin,
    scan: z.custom<Scan>().optional(),
    obstacle: z.custom<Obstacle>().optional(),
  }),
  ReadPhoto: modal({ assetId: id }),
  ScannedAsset: page({ assetId: id, tab: assetTab.optional() }),

  Part: page({ assetId: id, partId: id }),
  EditPart: modal({
    assetId: id,
    partId: id.optional(),
    /** What the user just did, where the form opens to ask for the number. */
    after: z.enum(['search', 'replacing']).optional(),
  }),
  ManualParts: page({ assetId: id, documentId: id }),
  ShoppingList: page(),
  /** Phones only: a browser opens the shop in a tab of its own. */
  Shop: page({ shop: z.custom<Shop>(), purchase: z.custom<Purchase>() }),

  Document: page({ documentId: id, page: z.int().min(1).optional() }),
  Photo: page({ documentId: id, title: text.optional() }),
  /** Without an asset, it asks which one the files belong to. */
  AddDocuments: modal({
    assetId: id.optional(),
    files: z.custom<PickedFile[]>().optional(),
  }),
  FindManual: page({ assetId: id }),
  /** Phones only: a browser opens the site in a tab of its own. */
  ManualSite: page({ assetId: id, site: z.enum(['maker', 'web']).optional() }),
  EditDocument: modal({ documentId: id }),

  Receipts: page({ propertyId: id }),
  EditReceipt: modal({
    propertyId: id,
    receiptId: id.optional(),
    assetId: id.optional(),
    /** The id that a new receipt gets, for a form that waits for it. */
    newId: id.optional(),
  }),

  EditServiceEntry: modal({ assetId: id, entryId: id.optional() }),
  /** An entry that starts from a common job, or from a receipt. */
  NewServiceEntry: modal({
    assetId: id,
    description: text.optional(),
    partId: id.optional(),
    receiptId: id.optional(),
    kind: z.enum(['claim']).optional(),
  }),
  EditTask: modal({ assetId: id, taskId: id.optional() }),
  MarkDone: modal({ propertyId: id.optional() }),
  Replacements: page({ propertyId: id }),

  Partners: page(),
  EditPartner: modal({ partnerId: id.optional() }),
  Request: modal({
    assetId: id,
    type: z.enum(REQUEST_TYPES),
    message: text.optional(),
  }),

  Properties: page(),
  Property: page({ propertyId: id }),
  Passport: page({ propertyId: id }),
  SwitchProperty: page(),
  EditProperty: modal({ propertyId: id.optional() }),

  BatchAdd: page({ propertyId: id }),
  ImportCsv: modal({ propertyId: id }),
  BatchGrid: modal({ propertyId: id }),
  TaxLedger: page({ propertyId: id }),
  Dossier: page({ propertyId: id }),

  People: page({ role }),
  /** Without a user, it invites one. */
  EditPerson: modal({ role, userId: id.optional() }),
  EditCompany: modal(),

  Plans: page({
    feature: z.enum(Object.keys(FEATURES) as Feature[]).optional(),
  }),
  Profile: modal(),
  Sync: page(),
  DeleteAccount: page(),
};

export type RouteName = keyof typeof ROUTES;

type Given<Params extends Shape, Values = z.infer<z.ZodObject<Params>>> = [
  keyof Params,
] extends [never]
  ? undefined
  : object extends Values
    ? Values | undefined
    : Values;

type ParamList = {
  [Name in RouteName]: Given<(typeof ROUTES)[Name]['params']>;
};

export interface ScreenProps<Name extends RouteName> {
  route: RouteProp<ParamList, Name>;
}

export type Screens = { [Name in RouteName]: ComponentType<ScreenProps<Name>> };

export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];

export const isTab = (name: RouteName): boolean => ROUTES[name].kind === 'tab';

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends ParamList {}
  }
}
