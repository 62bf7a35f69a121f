import {
  CONNECTION_FAULTS,
  FAULT_DURATION_MS,
} from '../../../tests/support/faults';
import {dropPin, listUploadedPins} from '../../../tests/support/pinsApp';
import {advanceTime, launchAppAtFestival} from '../../../tests/support/testApp';

it.each(CONNECTION_FAULTS)(
  'uploads the same pin again after the connection %s',
  async (_fault, interruptRequest) => {
    const app = await launchAppAtFestival();
    app.services.pins.uploadPin.mockImplementationOnce(interruptRequest);

    const pin = await dropPin(app);
    await advanceTime(FAULT_DURATION_MS);

    expect(listUploadedPins(app)).toEqual([pin, pin]);
  },
);
