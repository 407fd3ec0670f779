import type { Region } from '@jipkkachi/core';
import { DataTypes, type Sequelize } from 'sequelize';
import type { Table } from './table.ts';

export const defineRegion = (sequelize: Sequelize): Table<Region> =>
  sequelize.define('Region', {
    code: { type: DataTypes.TEXT, primaryKey: true },
    name: DataTypes.TEXT,
    shortName: DataTypes.TEXT,
    nameEn: DataTypes.TEXT,
    level: DataTypes.TEXT,
    parentCode: DataTypes.TEXT,
  });
