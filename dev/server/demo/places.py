from dev.server.demo.tenant import DemoTenant


async def seed_places(tenant: DemoTenant) -> None:
    pass
