from dev.server.demo.tenant import DemoTenant


async def seed_dashboards(tenant: DemoTenant) -> None:
    pass
