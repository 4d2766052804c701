import 'react-native-get-random-values';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createNativeServices } from '../../src/native';
import type { Services } from '../../src/services';
import { createBillingStandIn } from '../standIns/billing';
import { createIdentityStandIn, type TestLogin } from '../standIns/identity';
import { TEST_LOGINS } from '../testLogins';
import { promptChoice } from './promptChoice';
import { createPhonePushStandIn } from './push';

async function chooseLogin(): Promise<TestLogin> {
  return TEST_LOGINS[await promptChoice('Test login', ['athlete', 'newcomer', 'moderator'])];
}

const nativeServices = createNativeServices();

/** The phone's own adapters, except those that need an Apple or Google account. */
const services: Services = {
  ...nativeServices,
  identity: createIdentityStandIn(nativeServices.network, chooseLogin),
  billing: createBillingStandIn({
    chooseOutcome: () => promptChoice('Sandbox purchase', ['purchased', 'cancelled', 'error']),
  }),
  push: createPhonePushStandIn(nativeServices),
};

function Root(): ReactElement {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
