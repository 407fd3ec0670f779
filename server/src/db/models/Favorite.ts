import type { FavoriteOptions } from '@jipkkachi/core';
import { DataTypes, type Sequelize } from 'sequelize';
import type { Table } from './table.ts';

export interface FavoriteKey {
  deviceId: string;
  complexId: string;
}

type FavoriteRow = FavoriteKey & FavoriteOptions & { createdAt: Date };

export const defineFavorite = (sequelize: Sequelize): Table<FavoriteRow> =>
  sequelize.define('Favorite', {
    deviceId: { type: DataTypes.UUID, primaryKey: true },
    complexId: { type: DataTypes.TEXT, primaryKey: true },
    alertsOn: DataTypes.BOOLEAN,
    sizeBands: DataTypes.ARRAY(DataTypes.TEXT),
    createdAt: DataTypes.DATE,
  });
