import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

import {MINUTE_MS} from '../../../domain/time/units';
import type {
  PermissionKind,
  PermissionStatus,
} from '../../services/deviceServices';

export const storedDeviceSchema = z.object({serverOffsetMs: z.number()});

interface DeviceState extends z.infer<typeof storedDeviceSchema> {
  isLaunched: boolean;
  isOnline: boolean;
  isForeground: boolean;
  batteryPercent: number | null;
  nowMs: number;
  /** A status is null until its first check has finished. */
  permissions: Record<PermissionKind, PermissionStatus | null>;
}

const initialState: DeviceState = {
  serverOffsetMs: 0,
  isLaunched: false,
  isOnline: true,
  isForeground: false,
  batteryPercent: null,
  nowMs: 0,
  permissions: {location: null, bluetooth: null, notifications: null},
};

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    appLaunched: state => {
      state.isLaunched = true;
    },
    connectionChanged: (state, action: PayloadAction<boolean>) => {
      state.isOnline = action.payload;
    },
    foregroundChanged: (state, action: PayloadAction<boolean>) => {
      state.isForeground = action.payload;
    },
    batteryChanged: (state, action: PayloadAction<number | null>) => {
      state.batteryPercent = action.payload;
    },
    clockTicked: (state, action: PayloadAction<number>) => {
      state.nowMs = action.payload;
    },
    serverOffsetMeasured: (state, action: PayloadAction<number>) => {
      state.serverOffsetMs = action.payload;
    },
    permissionChanged: (
      state,
      action: PayloadAction<{kind: PermissionKind; status: PermissionStatus}>,
    ) => {
      state.permissions[action.payload.kind] = action.payload.status;
    },
  },
  selectors: {
    selectIsLaunched: state => state.isLaunched,
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
    selectBatteryPercent: state => state.batteryPercent,
    selectServerOffsetMs: state => state.serverOffsetMs,
    /** Advances every 10 s and on resume. Thunks read the exact time from `services.clock`. */
    selectNowMs: state => state.nowMs,
    /** The start of the current minute, for views that need no finer time. */
    selectNowMinuteMs: state => state.nowMs - (state.nowMs % MINUTE_MS),
    selectPermissionStatus: (state, kind: PermissionKind) =>
      state.permissions[kind],
  },
});

export const deviceReducer = deviceSlice.reducer;
export const {
  appLaunched,
  connectionChanged,
  foregroundChanged,
  batteryChanged,
  clockTicked,
  serverOffsetMeasured,
  permissionChanged,
} = deviceSlice.actions;
export const {
  selectIsLaunched,
  selectIsOnline,
  selectIsForeground,
  selectBatteryPercent,
  selectServerOffsetMs,
  selectNowMs,
  selectNowMinuteMs,
  selectPermissionStatus,
} = deviceSlice.selectors;
