import type { Device } from '@jipkkachi/core';
import { DataTypes, type Sequelize } from 'sequelize';
import type { Table } from './table.ts';

export interface DeviceRow extends Omit<Device, 'createdAt' | 'lastSeenAt'> {
  createdAt: Date;
  lastSeenAt: Date;
}

export const defineDevice = (
  sequelize: Sequelize,
): Table<DeviceRow, Partial<DeviceRow>> =>
  sequelize.define('Device', {
    id: { type: DataTypes.UUID, primaryKey: true },
    platform: DataTypes.TEXT,
    pushToken: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    lastSeenAt: DataTypes.DATE,
    quietStart: DataTypes.TEXT,
    quietEnd: DataTypes.TEXT,
    notifyNewDeal: DataTypes.BOOLEAN,
    notifyRecord: DataTypes.BOOLEAN,
    morningReport: DataTypes.BOOLEAN,
    language: DataTypes.TEXT,
    reportRegionCode: DataTypes.TEXT,
  });
