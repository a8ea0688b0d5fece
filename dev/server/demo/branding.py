from dev.server.demo.tenant import DemoTenant


async def seed_branding(tenant: DemoTenant) -> None:
    pass
