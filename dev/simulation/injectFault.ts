import { silentPushSchema } from '../../src/domain/api';
import { fetchPushMessages } from '../relay/relayClient';
import { getStackAddresses } from '../stack/stackAddresses';
import type { SimulatedPhone } from './simulatedPhone';
import { selectItem, type Simulation } from './simulation';
import type { Fault } from './steps';

/** Any push that the server has sent can arrive, late or twice. Every other one is dropped. */
async function deliverPush(phone: SimulatedPhone, index: number): Promise<void> {
  const message = selectItem(await fetchPushMessages(getStackAddresses().relayUrl, phone.user.id), index);
  if (message) await phone.client.dependencies.push.receive(silentPushSchema.parse(message));
}

export async function injectFault({ network }: Simulation, phone: SimulatedPhone, fault: Fault): Promise<void> {
  switch (fault.type) {
    case 'goOffline':
      return phone.goOffline();
    case 'goOnline':
      return phone.goOnline();
    case 'failRequest':
      phone.backend.requestFaults.push(fault.fault);
      return;
    case 'deliverLateRequest':
      return network.deliverLateRequests(1);
    case 'restart':
      return phone.restart();
    case 'crashAfterWrites':
      phone.writeCountUntilCrash = fault.writeCount;
      return;
    case 'failWrite':
      phone.writeCountUntilFailure = fault.writeCount;
      return;
    case 'expireSignIn':
      return phone.expireSignIn();
    case 'deliverPush':
      return deliverPush(phone, fault.index);
    case 'skewClock':
      phone.skewMs = fault.skewMs;
      return phone.client.refreshEnvironment();
  }
}
