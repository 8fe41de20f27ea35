import { registerRootComponent } from 'expo';
import { type ReactNode } from 'react';

import { DevMenu } from './DevMenu';
import { App } from '../src/App';
import { createPreviewServices } from './services/createPreviewServices';
import { suppressClicksAfterDrags } from './suppressClicksAfterDrags';
import './preview.css';

const services = createPreviewServices();

function Preview(): ReactNode {
  return (
    <>
      <App services={services} />
      <DevMenu />
    </>
  );
}

suppressClicksAfterDrags();
registerRootComponent(Preview);
