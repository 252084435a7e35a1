// The development entry point, for a development build on a phone and for a browser.
import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';

import { createBrowserEnvironment } from './browser/browserEnvironment';
import { createDataControls } from './dataControls';
import { DevRoot } from './DevRoot';
import { createPhoneEnvironment } from './phoneEnvironment';

const environment = Platform.OS === 'web' ? createBrowserEnvironment() : createPhoneEnvironment();
const { services } = environment;
const controls = [...createDataControls(services), ...environment.controls];

registerApp(services, () => <DevRoot services={services} controls={controls} />);
