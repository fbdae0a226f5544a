interface Service {
  stop: () => Promise<void>;
}

export interface ServiceGroup extends Service {
  /** Waits for a service to start. If it fails, stops the services added before it. */
  add: <Started extends Service>(starting: Promise<Started>) => Promise<Started>;
}

/** Creates a group whose `stop` stops its services in reverse order of starting. */
export function createServiceGroup(): ServiceGroup {
  const services: Service[] = [];

  async function stop(): Promise<void> {
    for (const service of services.splice(0).reverse()) {
      await service.stop();
    }
  }

  return {
    stop,
    add: async (starting) => {
      try {
        const service = await starting;
        services.push(service);
        return service;
      } catch (error) {
        await stop();
        throw error;
      }
    },
  };
}
