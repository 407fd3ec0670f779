import {
  acknowledgementSchema,
  alertIdSchema,
  alertQuerySchema,
  complexIdSchema,
  DEVICE_ID_HEADER,
  deviceChangesSchema,
  deviceIdSchema,
  favoriteOptionsSchema,
  registrationSchema,
} from '@jipkkachi/core';
import compression from 'compression';
import express, { Router, type Request } from 'express';
import type { Context } from '../context.ts';
import type { FavoriteKey } from '../db/models/Favorite.ts';
import { Refusal } from '../refusal.ts';
import {
  acknowledgePushes,
  collectPushes,
} from '../services/alerts/collectPushes.ts';
import { markRead, readInbox } from '../services/alerts/inbox.ts';
import {
  changeDevice,
  registerDevice,
  resetDevice,
} from '../services/devices/devices.ts';
import {
  listFavorites,
  removeFavorite,
  saveFavorite,
} from '../services/devices/favorites.ts';

/** The id of the device that a request is about, if it comes from there. */
function ownId(request: Request, claimed: unknown = request.params.id): string {
  const id = deviceIdSchema.parse(claimed);
  const header = request.get(DEVICE_ID_HEADER);
  if (!header) throw new Refusal(401, `${DEVICE_ID_HEADER} is missing`);
  if (header.toLowerCase() !== id) {
    throw new Refusal(403, `${DEVICE_ID_HEADER} names another device`);
  }
  return id;
}

const ownFavorite = (request: Request): FavoriteKey => ({
  deviceId: ownId(request),
  complexId: complexIdSchema.parse(request.params.complexId),
});

export function deviceRoutes(context: Context): Router {
  // Whatever its declared type, so that no body is ever silently ignored.
  const json = express.json({ limit: '12kb', type: () => true });
  const compressed = compression();

  return Router()
    .get('/:id/pushes', async (request, response) => {
      response.json(await collectPushes(context, ownId(request)));
    })
    .post('/:id/pushes/ack', json, async (request, response) => {
      const id = ownId(request);
      const { receipts } = acknowledgementSchema.parse(request.body);
      await acknowledgePushes(context, id, receipts);
      response.sendStatus(204);
    })
    .post('/', json, async (request, response) => {
      const registration = registrationSchema.parse(request.body);
      ownId(request, registration.id);
      const { device, isNew } = await registerDevice(context, registration);
      response.status(isNew ? 201 : 200).json(device);
    })
    .patch('/:id', json, async (request, response) => {
      const id = ownId(request);
      const changes = deviceChangesSchema.parse(request.body);
      response.json(await changeDevice(context, id, changes));
    })
    .delete('/:id', async (request, response) => {
      await resetDevice(context, ownId(request));
      response.sendStatus(204);
    })
    .get('/:id/favorites', compressed, async (request, response) => {
      const favorites = await listFavorites(context, ownId(request));
      response.json({ favorites });
    })
    .put('/:id/favorites/:complexId', json, async (request, response) => {
      const key = ownFavorite(request);
      const options = favoriteOptionsSchema.parse(request.body ?? {});
      response.json(await saveFavorite(context, key, options));
    })
    .delete('/:id/favorites/:complexId', async (request, response) => {
      await removeFavorite(context, ownFavorite(request));
      response.sendStatus(204);
    })
    .get('/:id/alerts', compressed, async (request, response) => {
      const id = ownId(request);
      const { cursor } = alertQuerySchema.parse(request.query);
      response.json(await readInbox(context, id, cursor));
    })
    .post('/:id/alerts{/:alertId}/read', async (request, response) => {
      const id = ownId(request);
      const alertId = alertIdSchema.optional().parse(request.params.alertId);
      await markRead(context, id, alertId);
      response.sendStatus(204);
    });
}
