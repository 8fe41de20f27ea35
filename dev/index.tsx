import { registerRootComponent } from 'expo';
import { type ReactNode } from 'react';

import { DevMenu } from './DevMenu';
import { App } from '../src/App';
import { createPreviewServices } from './services/createPreviewServices';

// A browser scrolls a hidden overflow to reveal a focused element, such as a sheet that is sliding in.
document.getElementById('root')?.style.setProperty('overflow', 'clip');

const services = createPreviewServices();

function Preview(): ReactNode {
  return (
    <>
      <App services={services} />
      <DevMenu />
    </>
  );
}

registerRootComponent(Preview);
