//! Settings, read from environment variables or the matching command-line options.

use std::net::{IpAddr, Ipv4Addr};

use clap::{Parser, value_parser};
use ipnet::IpNet;
use url::Url;

#[derive(Parser)]
pub struct Config {
    /// PostgreSQL database, such as postgres://user:password@host/limbwise
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Maximum number of pooled database connections
    #[arg(long, env, default_value_t = 16, value_parser = value_parser!(u32).range(2..))]
    pub database_pool_size: u32,

    /// Address to listen on
    #[arg(long, env, default_value_t = Ipv4Addr::UNSPECIFIED.into())]
    pub host: IpAddr,

    /// Port to listen on
    #[arg(long, env, default_value_t = 4000)]
    pub port: u16,

    /// Store for uploads and PDFs: file:///directory or s3://bucket/prefix [default: ./data/files]
    #[arg(long, env)]
    pub file_store_url: Option<Url>,

    /// Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted
    #[arg(long, env, value_delimiter = ',', value_parser = parse_network)]
    pub trusted_proxies: Vec<IpNet>,
}

fn parse_network(text: &str) -> Result<IpNet, String> {
    let text = text.trim();
    text.parse::<IpNet>()
        .or_else(|_| text.parse::<IpAddr>().map(IpNet::from))
        .map_err(|_| format!("expected an IP address or a CIDR range, got {text:?}"))
}
